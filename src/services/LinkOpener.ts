export interface LinkOpener {
  /** Opens `url` in the app that handles it, or in the browser when none does. */
  openExternalUrl(url: string): Promise<void>;
  /** Opens `url` in a browser sheet inside the app. */
  openWebPage(url: string): Promise<void>;
  /** Opens the chat of a wa.me link in WhatsApp, or in the browser when WhatsApp is absent. */
  openWhatsAppChat(url: string): Promise<void>;
  openSystemSettings(): Promise<void>;
  shareText(message: string): Promise<void>;
}
