export const switchLabels = {
  noMailAccount: 'No mail account',
  denyCamera: 'Deny camera',
  failSaves: 'Fail saves',
};
export type SwitchName = keyof typeof switchLabels;

/** What the panel's checkboxes make the stand-ins do. */
export const switches: Record<SwitchName, boolean> = {
  noMailAccount: false,
  denyCamera: false,
  failSaves: false,
};

export function refuseIfFailing(): void {
  if (switches.failSaves) {
    throw new Error('The storage is full.');
  }
}
