import {StyleSheet} from 'react-native';
import {AppText} from '../common/AppText';

export function GroupHeading({title}: {title: string}) {
  return (
    <AppText role="heading" variant="captionStrong" color="secondary" style={styles.heading}>
      {title}
    </AppText>
  );
}

const styles = StyleSheet.create({
  heading: {paddingTop: 6},
});
