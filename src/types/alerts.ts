export type BeforeSpeech = () => Promise<void>;

export interface AlertChannel {
  /**
   * Queues one alert per `hash`. Resolves when it has finished; never rejects.
   * Awaits `beforeSpeech` just before the voice line, also when the voice is off.
   */
  announce(
    hash: string,
    text: string,
    beforeSpeech?: BeforeSpeech
  ): Promise<void>;
}
