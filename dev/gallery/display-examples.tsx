import { useState, type ReactElement } from 'react';

import {
  BottomSheet,
  Button,
  CalendarDate,
  Callout,
  Card,
  EmptyState,
  NumberPad,
  Picture,
  ProgressBar,
  ProgressRing,
  SegmentedProgress,
  SkeletonList,
  Tag,
  TapeScale,
  Text,
  ToastCard,
} from '@/design-system';
import { MUAC_CUT_OFFS_MM } from '@domain/nutrition-status';

import { GalleryRow, GallerySection } from './gallery-section';

export function DisplayExamples(): ReactElement {
  const [digits, setDigits] = useState('118');
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const closeSheet = (): void => setIsSheetVisible(false);
  return (
    <>
      <GallerySection title="Measurement">
        <Card>
          <Text variant="hero" align="center">
            {digits || '–'}
          </Text>
          <TapeScale
            label="Tape"
            valueMm={digits === '' ? null : Number(digits)}
            redBelowMm={MUAC_CUT_OFFS_MM.yellow}
            greenFromMm={MUAC_CUT_OFFS_MM.green}
          />
        </Card>
        <NumberPad
          value={digits}
          onChange={setDigits}
          maxLength={3}
          deleteLabel="Delete digit"
          decimalLabel="Point"
        />
      </GallerySection>
      <GallerySection title="Progress and dates">
        <GalleryRow>
          {[0, 0.4, 1].map((progress) => (
            <ProgressRing key={progress} progress={progress} label="Lessons">
              <Text variant="label">{progress * 5}</Text>
            </ProgressRing>
          ))}
          <CalendarDate month="Jun" day={17} label="17 June" />
          <CalendarDate size="small" month="Jun" day={17} label="17 June" />
          <Tag icon="clinic" label="Outpatient care" />
        </GalleryRow>
        <ProgressBar progress={0.6} label="Download" />
        <SegmentedProgress segmentCount={4} filledCount={2} label="Step 2 of 4" />
      </GallerySection>
      <GallerySection title="Messages and states">
        <Callout icon="offline" message="Your work is saved on this phone." />
        <Callout
          variant="alert"
          title="The arm is getting thinner"
          message="Ask about food and illness."
        />
        <ToastCard icon="success" message="Saved" />
        <SkeletonList label="Loading" rowCount={2} />
        <EmptyState
          picture={<Picture name="children" size={140} />}
          title="No children yet"
          message="Add the first child."
          action={<Button icon="add" label="Open sheet" onPress={() => setIsSheetVisible(true)} />}
        />
      </GallerySection>
      <BottomSheet
        visible={isSheetVisible}
        title="Bottom sheet"
        closeLabel="Close"
        onClose={closeSheet}
        footer={<Button icon="check" label="Done" onPress={closeSheet} />}
      >
        <Text>The content scrolls and the footer stays in view.</Text>
      </BottomSheet>
    </>
  );
}
