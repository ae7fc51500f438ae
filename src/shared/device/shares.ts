/** What another app has shared with Tapri, as that app describes it. */
export interface IncomingShare {
  text: string | null;
  files: {
    uri: string;
    /** The authority of the app that serves the file. */
    provider: string | null;
    mime: string | null;
    name?: string | null;
    size?: number;
    /** Of a picture. Both are 0 if the phone cannot read it. */
    width?: number;
    height?: number;
  }[];
}

export interface Shares {
  /** Hands over the share that opened the app, once. It rejects if the other app refuses a file. */
  take(): Promise<IncomingShare | null>;
}
