import { Modal as WebModal, type ModalProps } from 'react-native';

/** A phone's modal is a bare window. The web's is a dialog, named here by the sheet's title. */
export const Modal = (props: ModalProps) => (
  <WebModal aria-labelledby="sheet-title" {...props} />
);
