export interface NetworkStatus {
  isConnected: boolean;
  isWifi: boolean;
}

export interface NetworkService {
  getStatus(): Promise<NetworkStatus>;
  /** Returns the function that unsubscribes `listener`. */
  subscribe(listener: (status: NetworkStatus) => void): () => void;
}
