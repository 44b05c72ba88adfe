import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
  type NativeScrollEvent,
} from 'react-native';
import type { AssignedModule } from '../../../api/generated/endpoints';
import { Button } from '../../../components/Button';
import { StackHeader } from '../../../components/Headers';
import { Row } from '../../../components/Layout';
import { Screen } from '../../../components/Screen';
import { useAction } from '../../../hooks/useAction';
import { spacing } from '../../../theme/tokens';
import { LessonCard } from './LessonCard';
import { StepBar } from './StepBar';

type Props = { module: AssignedModule; onFinish(): Promise<void> };

export function CardsStep({ module: { title, cards, questions }, onFinish }: Props): ReactNode {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const { run, isRunning } = useAction();
  const pagerRef = useRef<ScrollView>(null);
  const [cardIndex, setCardIndex] = useState(0);

  const scrollToCard = (index: number): void => pagerRef.current?.scrollTo({ x: index * width });
  const handleScroll = ({ contentOffset }: NativeScrollEvent): void =>
    setCardIndex(Math.min(cards.length - 1, Math.max(0, Math.round(contentOffset.x / width))));
  const footer = (
    <Row>
      {cardIndex > 0 && (
        <Button
          fill
          variant="secondary"
          label={t('training.previous')}
          onPress={() => scrollToCard(cardIndex - 1)}
        />
      )}
      {cardIndex < cards.length - 1 ? (
        <Button fill label={t('common.next')} onPress={() => scrollToCard(cardIndex + 1)} />
      ) : (
        <Button
          fill
          label={t(questions.length > 0 ? 'training.startQuiz' : 'training.finish')}
          isLoading={isRunning}
          onPress={() => run(onFinish)}
        />
      )}
    </Row>
  );
  const subtitle = t('training.cardPosition', { number: cardIndex + 1, total: cards.length });
  return (
    <Screen
      isScrollable={false}
      header={<StackHeader title={title} subtitle={subtitle} />}
      footer={footer}
    >
      <StepBar stepCount={cards.length} currentIndex={cardIndex} />
      <ScrollView
        ref={pagerRef}
        horizontal
        pagingEnabled
        tabIndex={0}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={16}
        onScroll={event => handleScroll(event.nativeEvent)}
        style={styles.pager}
      >
        {cards.map((card, index) => (
          <View key={index} aria-hidden={index !== cardIndex} style={[styles.page, { width }]}>
            <ScrollView
              tabIndex={index === cardIndex ? 0 : -1}
              contentContainerStyle={styles.pageContent}
            >
              <LessonCard card={card} number={index + 1} isCurrent={index === cardIndex} />
            </ScrollView>
          </View>
        ))}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  pager: { flex: 1, marginHorizontal: -spacing.lg },
  page: { height: '100%' },
  pageContent: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
