import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import PageFooter from './PageFooter';
import { pageStyles } from './pageStyles';

type Props = { footer: ReactNode; children: ReactNode };

/** A page without a header, whose content is centred when it fits. */
export default function BarePage({ footer, children }: Props) {
  const { top } = useSafeAreaInsets();
  return (
    <View style={[pageStyles.page, { paddingTop: top }]}>
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={[pageStyles.scrollContent, pageStyles.centeredContent]}
      >
        {children}
      </ScrollView>
      <PageFooter>{footer}</PageFooter>
    </View>
  );
}
