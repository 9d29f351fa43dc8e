import type { BackendAddress } from '@/dev/runner/backend';

export interface TestEnvironment extends BackendAddress {
  previewUrl: string;
}

/** Playwright's global set-up reaches its worker processes through environment variables. */
export function publishEnvironment(environment: TestEnvironment): void {
  process.env.TRENCHLINE_E2E_ENVIRONMENT = JSON.stringify(environment);
}

export function getEnvironment(): TestEnvironment {
  return JSON.parse(process.env.TRENCHLINE_E2E_ENVIRONMENT ?? '');
}
