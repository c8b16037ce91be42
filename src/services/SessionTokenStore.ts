export interface SessionTokenStore {
  getToken(): string | null;
  saveToken(token: string): void;
  deleteToken(): Promise<void>;
}
