import { useState, type ReactElement } from 'react';

import {
  Button,
  Chip,
  ChoiceCard,
  IconButton,
  ListGroup,
  ListRow,
  Picture,
  PictureTile,
  SegmentedControl,
  Stepper,
  SwitchRow,
  Tag,
  TextField,
  type ButtonVariant,
} from '@/design-system';

import { GalleryRow, GallerySection, ignorePress } from './gallery-section';

const VARIANTS: ButtonVariant[] = ['primary', 'secondary', 'outline', 'ghost', 'surface'];
const CHOICES = ['girl', 'boy'] as const;

export function ControlExamples(): ReactElement {
  const [choice, setChoice] = useState<string>('girl');
  const [isSwitchOn, setIsSwitchOn] = useState(true);
  const [count, setCount] = useState(8);

  function renderChoices(layout: 'row' | 'column'): ReactElement[] {
    return CHOICES.map((name) => (
      <ChoiceCard
        key={name}
        layout={layout}
        label={name}
        picture={<Picture name={name} size={layout === 'row' ? 48 : 96} />}
        selected={choice === name}
        onPress={() => setChoice(name)}
      />
    ));
  }

  return (
    <>
      <GallerySection title="Buttons">
        {VARIANTS.map((variant) => (
          <Button
            key={variant}
            variant={variant}
            icon="check"
            label={variant}
            onPress={ignorePress}
          />
        ))}
        <Button loading icon="check" label="loading" onPress={ignorePress} />
        <Button disabled icon="check" label="disabled" onPress={ignorePress} />
        <GalleryRow>
          {VARIANTS.map((variant) => (
            <IconButton
              key={variant}
              variant={variant}
              icon="speaker"
              label={variant}
              onPress={ignorePress}
            />
          ))}
        </GalleryRow>
      </GallerySection>
      <GallerySection title="Choices">
        <GalleryRow>{renderChoices('column')}</GalleryRow>
        {renderChoices('row')}
        <GalleryRow>
          {CHOICES.map((name) => (
            <Chip
              key={name}
              icon="child"
              label={name}
              selected={choice === name}
              onPress={() => setChoice(name)}
            />
          ))}
        </GalleryRow>
        <SegmentedControl
          label="Sex"
          options={CHOICES.map((name) => ({ value: name, label: name, icon: 'child' }))}
          value={choice}
          onChange={setChoice}
        />
        <GalleryRow>
          <PictureTile
            label="Children"
            picture={<Picture name="children" size={80} />}
            onPress={ignorePress}
          />
          <PictureTile
            label="Training"
            picture={<Picture name="training" size={80} />}
            badge={<Tag variant="brand" label="2" />}
            onPress={ignorePress}
          />
        </GalleryRow>
      </GallerySection>
      <GallerySection title="Inputs and lists">
        <TextField label="Name" icon="child" defaultValue="Akello Mercy" />
        <TextField label="Caregiver" error="Type or record the name." />
        <Stepper
          value={count}
          min={0}
          max={11}
          unit="months"
          decrementLabel="Fewer"
          incrementLabel="More"
          onChange={setCount}
        />
        <ListGroup title="Settings">
          <ListRow icon="language" label="Language" value="English" onPress={ignorePress} />
          <SwitchRow
            icon="speaker"
            label="Speak each screen"
            value={isSwitchOn}
            onChange={setIsSwitchOn}
          />
          <ListRow
            icon="caregiver"
            label="Auma Betty"
            description="0700 000001"
            action={
              <IconButton variant="secondary" icon="call" label="Call" onPress={ignorePress} />
            }
          />
        </ListGroup>
      </GallerySection>
    </>
  );
}
