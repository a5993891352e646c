import { create } from 'axios';
import { Platform } from 'react-native';
import { SERVER_URL } from '@/device/serverUrl';
import type { ErrorReport } from '@/types/programme';
import { LIMITS } from '@/utils/limits';

const REPORTS_PER_LAUNCH = 5;

// A client of its own, so that a report never carries the session.
const anonymous = create({ baseURL: SERVER_URL, timeout: 15_000 });
const reported = new Set<string>();

export function reportError(thrown: unknown): void {
  const { name, message, stack = '' } = thrown instanceof Error ? thrown : new Error(String(thrown));
  if (reported.has(message) || reported.size >= REPORTS_PER_LAUNCH) return;
  reported.add(message);
  const report: ErrorReport = {
    message: `${name}: ${message}`.slice(0, LIMITS.errorMessage),
    stack: stack.slice(0, LIMITS.errorStack),
    platform: Platform.OS,
  };
  anonymous.post('/diagnostics', report).catch(() => undefined);
}
