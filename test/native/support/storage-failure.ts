/** Rejects the next write, and silences the warning that the app logs for it. */
export function failNextWrite({ storage }) {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  jest.spyOn(storage, 'writeEntry').mockRejectedValueOnce(new Error('Disk full'));
}
