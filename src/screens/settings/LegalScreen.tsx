import { ScrollView } from 'react-native';
import Card from '../../components/common/Card';
import Heading from '../../components/common/Heading';
import { pageStyles } from '../../components/common/pageStyles';
import StackPage from '../../components/common/StackPage';
import ThemedText from '../../components/common/ThemedText';
import type { ScreenProps } from '../../navigation/routes';
import { useLocalizer } from '../../store/FormatterContext';

export default function LegalScreen({ route }: ScreenProps<'Legal'>) {
  const { page } = route.params;
  const { t } = useLocalizer();
  const sections: Record<string, { title: string; text: string }> = t(`legal.${page}.sections`, {
    returnObjects: true,
  });
  return (
    <StackPage title={t(`legal.${page}.title`)}>
      <ScrollView contentContainerStyle={pageStyles.scrollContent}>
        {Object.values(sections).map(({ title, text }) => (
          <Card key={title}>
            <Heading isInCard title={title} />
            <ThemedText variant="detail" color="textSecondary">
              {text}
            </ThemedText>
          </Card>
        ))}
      </ScrollView>
    </StackPage>
  );
}
