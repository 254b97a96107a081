import { Button, EmptyState, StackScreen } from 'components/ui';
import { useAnnouncement } from 'hooks/useAnnouncement';

const MESSAGES = {
  purchased: {
    icon: 'heart',
    title: 'Thank you',
    message: 'Your tip helps keep Sincedose free and private for everyone.',
  },
  pending: {
    icon: 'hourglass-half',
    title: 'Waiting for approval',
    message: 'The App Store will send your tip once it’s approved. Thank you.',
  },
  unavailable: {
    icon: 'hand-holding-heart',
    title: 'Tips aren’t available here',
    message: 'This copy of Sincedose can’t take tips. Every feature is free, and we’re glad you thought of it.',
  },
  loadFailed: {
    icon: 'wifi',
    color: 'onWarningContainer',
    title: 'Couldn’t reach the App Store',
    message: 'Check your connection and try again.',
  },
};

/** The tip jar as one message with one button. type is a key of MESSAGES, and action holds the props of a Button. */
export function TipMessage({ type, action }) {
  useAnnouncement(MESSAGES[type].title);
  return (
    <StackScreen title="Tip jar" footer={<Button {...action} />}>
      <EmptyState {...MESSAGES[type]} />
    </StackScreen>
  );
}
