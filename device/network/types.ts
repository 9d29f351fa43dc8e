import type { Unsubscribe } from '../common';

/** `wifi` is any unmetered connection, `cellular` any metered one. */
export type NetworkType = 'wifi' | 'cellular' | 'none';

export interface NetworkAdapter {
  getType(): Promise<NetworkType>;
  /** `listener` may be called with an unchanged type. */
  subscribe(listener: (type: NetworkType) => void): Unsubscribe;
}
