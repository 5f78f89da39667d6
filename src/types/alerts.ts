export interface AlertChannel {
  /** Queues one alert per `hash`. Resolves when it has finished; never rejects. */
  announce(hash: string, text: string): Promise<void>;
}
