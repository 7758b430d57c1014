import type { ReactNode } from 'react';
import { Modal, Pressable, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { createThemedStyles } from '../theme';

interface ModalWindowProps {
  /** The accessible name of the dialog. */
  label: string;
  visible: boolean;
  /** Called on hardware back and on a press outside the content. */
  onClose: () => void;
  children: ReactNode;
}

/** A native modal window with a scrim: the base of sheets and dialogs. */
export function ModalWindow({ label, visible, onClose, children }: ModalWindowProps): ReactNode {
  const styles = useStyles();

  return (
    <Modal
      aria-label={label}
      visible={visible}
      onRequestClose={onClose}
      animationType="fade"
      transparent
      statusBarTranslucent
      navigationBarTranslucent
    >
      {/* On Android a modal is outside the app's gesture root. */}
      <GestureHandlerRootView style={styles.scrim}>
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        {children}
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
}));
