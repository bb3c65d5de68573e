/** The public web pages that the API serves. */
export const PAGE_PATHS = {
  privacyNotice: '/privacidade',
  accountDeletion: '/excluir-conta',
  /** Followed by `/<token>`. It is short because emergency links travel by SMS. */
  sharedRide: '/s',
} as const;
