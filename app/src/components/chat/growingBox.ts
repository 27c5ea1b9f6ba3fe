import type { TextInputProps } from 'react-native';

/** Makes a text box grow with its text, while the return key still sends. */
export const growingBox = (send: () => void): TextInputProps => ({
  multiline: true,
  submitBehavior: 'submit',
  onSubmitEditing: send,
});
