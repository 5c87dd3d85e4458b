import {AppText} from './AppText';
import {Column} from './Stack';

/** The dominant question or statement at the top of a form. */
export function PageTitle({title, subtitle}: {title: string; subtitle: string}) {
  return (
    <Column gap={6}>
      <AppText role="heading" variant="headline">
        {title}
      </AppText>
      <AppText color="secondary">{subtitle}</AppText>
    </Column>
  );
}
