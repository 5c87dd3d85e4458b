import type {PropsWithChildren} from 'react';
import {StyleSheet} from 'react-native';
import {AppText} from '../common/AppText';
import {Button, type ButtonAction} from '../common/Button';
import type {IconName} from '../common/Icon';
import {Column} from '../common/Stack';
import {TermText} from '../common/TermText';
import {Illustration} from './Illustration';

interface Props extends PropsWithChildren {
  icon: IconName;
  title: string;
  message?: string;
  action?: ButtonAction;
}

/** An illustration, one sentence and one action. `children` follow the action. */
export function EmptyState({icon, title, message, action, children}: Props) {
  return (
    <Column gap={8} align="center" justify="center" style={styles.state}>
      <Illustration icon={icon} />
      <AppText role="heading" variant="heading" align="center">
        {title}
      </AppText>
      {message !== undefined && (
        <TermText variant="detail" color="secondary" align="center">
          {message}
        </TermText>
      )}
      <Column gap={4} style={styles.actions}>
        {action && <Button {...action} />}
        {children}
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  state: {flexGrow: 1, paddingHorizontal: 12, paddingVertical: 16},
  actions: {minWidth: 220, maxWidth: '100%', marginTop: 10},
});
