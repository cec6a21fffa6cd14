export const chatErrorCodes = [
  'chat_blocked',
  'chat_former_member',
  'chat_mutual_follow_required',
  'catalogue_stock_changed',
  'catalogue_kind_fixed',
] as const;
