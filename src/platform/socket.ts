export interface SocketOptions {
  url: string;
  accessToken: string;
  onMessage: (data: string) => void;
  /** Also called when the connection could not be opened. */
  onClose: (closeCode: number | undefined) => void;
}

export interface Socket {
  close: () => void;
}

export type SocketFactory = (options: SocketOptions) => Socket;
