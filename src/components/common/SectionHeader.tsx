import {StyleSheet, View} from 'react-native';
import {Button, type ButtonAction} from './Button';
import {Row} from './Stack';
import {TermText} from './TermText';

export function SectionHeader({title, action}: {title: string; action?: ButtonAction}) {
  return (
    <Row justify="space-between" style={styles.header}>
      <TermText role="heading" variant="section">
        {title}
      </TermText>
      {action && (
        <View style={styles.action}>
          <Button variant="link" {...action} />
        </View>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: {marginTop: 6, marginBottom: -2},
  action: {marginVertical: -11},
});
