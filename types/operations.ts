export type OperationsRefusal = 'storage_unavailable';
