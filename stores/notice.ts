import { create } from 'zustand';

export interface Notice {
  text: string;
  action?: { label: string; onPress(): void };
}

export const useNotice = create<{ notice: Notice | null }>(() => ({ notice: null }));

export const showNotice = (text: string, action?: Notice['action']): void =>
  useNotice.setState({ notice: { text, action } });
