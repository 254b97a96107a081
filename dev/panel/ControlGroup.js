import { Pressable, StyleSheet, Text, View } from 'react-native';

/** One titled group of the dev panel. actions is [{ label, onPress }]. onDone runs after a press. */
export function ControlGroup({ title, actions, onDone }) {
  async function runAction(action) {
    await action.onPress();
    onDone();
  }

  return (
    <View style={styles.group}>
      <Text style={styles.title}>{title}</Text>
      <View style={styles.buttons}>
        {actions.map((action) => (
          <Pressable key={action.label} role="button" style={styles.button} onPress={() => runAction(action)}>
            <Text style={styles.label}>{action.label}</Text>
          </Pressable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: 6 },
  title: { color: '#D4D4D8', fontSize: 12, fontWeight: '700' },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  button: { maxWidth: '100%', padding: 10, borderRadius: 6, backgroundColor: '#3F3F46' },
  label: { color: '#FFFFFF', fontSize: 13 },
});
