export default { emptyTab: 'Nothing recorded yet' } as const;
