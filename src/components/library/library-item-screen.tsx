import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, Card, Control, ListGroup, spacing, Tag, Text } from '@/design-system';

import { CostCoins, getCostKey } from './cost-coins';
import { type InstalledItemProps, InstalledItemScreen } from './installed-item-screen';
import { ContentPicture } from '../common/content-picture';
import { Screen } from '../common/screen';

export function LibraryItemScreen(): ReactElement {
  return <InstalledItemScreen>{(props) => <ItemDetails {...props} />}</InstalledItemScreen>;
}

function ItemDetails({ installed, item }: InstalledItemProps): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const costKey = getCostKey(item.costLevel);
  const playFrom = (stepIndex: number): void =>
    router.push(`/library/${item.id}/steps?stepIndex=${stepIndex}`);

  return (
    <Screen
      title={item.title}
      prompt={[{ text: item.title }, costKey, 'library.voice.item']}
      footer={<Button icon="play" label={t('library.play')} onPress={() => playFrom(0)} />}
    >
      <View style={styles.cover}>
        <ContentPicture installed={installed} path={item.imagePaths[0]} size={200} />
        <View style={styles.facts}>
          <Tag icon="child" label={t('library.fromAge', { months: item.minAgeMonths })} />
          <View accessible role="img" aria-label={t(costKey)}>
            <CostCoins costLevel={item.costLevel} size={28} />
          </View>
        </View>
      </View>
      <ListGroup title={t(`library.ingredients.${item.type}`)}>
        <Card style={styles.ingredients}>
          {item.ingredients.map((name, index) => (
            <View key={name} style={styles.ingredient}>
              <ContentPicture installed={installed} path={item.ingredientImages[index]} size={64} />
              <Text variant="caption" align="center" scaleLimit="fixed">
                {name}
              </Text>
            </View>
          ))}
        </Card>
      </ListGroup>
      <ListGroup title={t(`library.steps.${item.type}`)}>
        {item.captions.map(({ text, isWarning }, index) => (
          <Control key={index} label={text} onPress={() => playFrom(index)} style={styles.step}>
            <ContentPicture
              installed={installed}
              path={item.imagePaths[index]}
              size={72}
              isWarning={isWarning}
            />
            <Text variant="caption" scaleLimit="control" style={styles.stepText}>
              {text}
            </Text>
          </Control>
        ))}
      </ListGroup>
    </Screen>
  );
}

const styles = StyleSheet.create({
  cover: { alignItems: 'center', gap: spacing.md },
  facts: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.md },
  ingredients: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 0, padding: spacing.md },
  ingredient: { width: '33.3%', alignItems: 'center', gap: spacing.xs },
  step: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.lg },
  stepText: { flex: 1 },
});
