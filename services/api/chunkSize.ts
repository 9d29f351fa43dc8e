import type { NetworkState } from '../networkState';

const WIFI_CHUNK_BYTES = 2 * 1024 * 1024;
const CELLULAR_CHUNK_BYTES = 1024 * 1024;
const MIN_CHUNK_BYTES = 64 * 1024;

/** A chunk that fails is lost whole, so a weak connection needs smaller ones to make progress. */
export class ChunkSize {
  private bytes = WIFI_CHUNK_BYTES;
  private maxBytes = WIFI_CHUNK_BYTES;

  constructor(private readonly network: NetworkState) {}

  getBytes(): number {
    const isOnWifi = this.network.getState().type === 'wifi';
    return Math.min(this.bytes, isOnWifi ? WIFI_CHUNK_BYTES : CELLULAR_CHUNK_BYTES);
  }

  recordSuccess(): void {
    this.bytes = Math.min(this.maxBytes, Math.floor(this.getBytes() * 1.25));
  }

  /** For a proxy that refuses larger bodies. */
  stopGrowth(): void {
    this.maxBytes = this.bytes;
  }

  recordFailure(): void {
    this.bytes = Math.max(MIN_CHUNK_BYTES, Math.floor(this.getBytes() / 4));
  }
}
