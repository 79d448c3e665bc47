import type { BlockingPolicy } from '../domain/blocking/blockingPolicy';

/** The accessibility service. It enforces a policy by itself, so JavaScript need not be running. */
export interface ForegroundWatcher {
  /** Replaces the policy and applies it to the app in the foreground. Null blocks nothing. */
  setBlockingPolicy(policy: BlockingPolicy | null): Promise<void>;
  /** Returns the packages that no policy can block: Tarn, Settings, dialers and emergency apps. */
  listProtectedPackages(): string[];
  /**
   * Returns, once, the blocked package for which the service brought Tarn forward, or null. It is
   * synchronous so that a Home press can be attributed before anything navigates. A request expires
   * after 30 s.
   */
  consumeBlockRequest(): string | null;
}
