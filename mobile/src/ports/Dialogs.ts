export interface Confirmation {
  title: string;
  message: string;
  confirmTitle: string;
  cancelTitle: string;
  isDestructive?: boolean;
}

export interface Dialogs {
  confirm: (confirmation: Confirmation) => Promise<boolean>;
}
