import { useContext } from 'react';
import { BackHandler, KeyboardAvoidingView, Pressable, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import Modal from 'react-native-modal';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { Coverable, CoverContext } from 'contexts/CoverContext';
import { useCountAsOpenModal } from 'contexts/ModalCountContext';
import { useReloadBlocker } from 'contexts/ReloadContext';

const ANIMATION_DURATION_MS = 220;

/**
 * The base of Sheet and ConfirmDialog. modal is the result of useModal, and children are mounted only while it shows.
 * This is the only importer of react-native-modal, which does not run on Expo SDK 58.
 */
export function AppModal({ modal, ...props }) {
  return modal.phase === 'closed' ? null : <VisibleModal modal={modal} {...props} />;
}

function VisibleModal({ modal, label, isSheet = false, onRequestClose = modal.close, children }) {
  const frame = useSafeAreaFrame();
  const isMotionReduced = useReducedMotion();
  const isCovered = useContext(CoverContext) !== null;
  const slides = isSheet && !isMotionReduced;
  useReloadBlocker();
  useCountAsOpenModal();

  return (
    <Modal
      aria-label={label}
      isVisible={modal.phase === 'open'}
      animationIn={slides ? 'slideInUp' : 'fadeIn'}
      animationOut={slides ? 'slideOutDown' : 'fadeOut'}
      animationInTiming={ANIMATION_DURATION_MS}
      animationOutTiming={ANIMATION_DURATION_MS}
      backdropTransitionInTiming={ANIMATION_DURATION_MS}
      backdropTransitionOutTiming={ANIMATION_DURATION_MS}
      // The default backdrop is a control that a screen reader reaches but cannot name.
      customBackdrop={<View style={styles.backdrop} />}
      backdropOpacity={0.55}
      deviceWidth={frame.width}
      deviceHeight={frame.height}
      useNativeDriver
      useNativeDriverForBackdrop
      statusBarTranslucent
      navigationBarTranslucent
      style={styles.modal}
      onBackButtonPress={isCovered ? BackHandler.exitApp : onRequestClose}
      onModalHide={modal.handleHidden}
    >
      {/* A closing modal ignores touches, so that its button cannot be pressed a second time. */}
      <GestureHandlerRootView style={[styles.fill, modal.phase === 'closing' && styles.inert]}>
        <Coverable>
          <KeyboardAvoidingView
            collapsable={false}
            behavior="padding"
            style={[styles.fill, { justifyContent: isSheet ? 'flex-end' : 'center' }]}
            onAccessibilityEscape={onRequestClose}
          >
            {/* Without onAccessibilityTap, VoiceOver taps the centre of the backdrop, which is inside the dialog. */}
            <Pressable
              role="button"
              aria-label="Close"
              style={StyleSheet.absoluteFill}
              onPress={onRequestClose}
              onAccessibilityTap={onRequestClose}
            />
            {children}
          </KeyboardAvoidingView>
        </Coverable>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  modal: { margin: 0 },
  backdrop: { flex: 1, backgroundColor: 'black' },
  fill: { flex: 1 },
  inert: { pointerEvents: 'none' },
});
