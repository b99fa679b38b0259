export const fieldStyle = {
  boxSizing: 'border-box',
  width: '100%',
  minHeight: 48,
  padding: 12,
  border: '1px solid lightgray',
  borderRadius: 16,
  background: 'white',
  font: '16px Inter-Regular, sans-serif',
};
