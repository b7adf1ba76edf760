import { computeViewBox } from '@fitness/design-system';
import { getExercise, getThumbnailPose } from '@fitness/exercises';
import { Stack, Text, Title } from '@mantine/core';
import { useDocumentTitle } from '@mantine/hooks';
import type { ReactNode } from 'react';
import { Figure } from '../components/Figure';
import { HeroCard } from '../components/HeroCard';
import { Logo } from '../components/Logo';
import { Stripe } from '../components/Stripe';
import classes from './StandaloneLayout.module.css';

interface StandaloneLayoutProps {
  title: string;
  description?: string;
  children: ReactNode;
}

export function StandaloneLayout({ title, description, children }: StandaloneLayoutProps): ReactNode {
  useDocumentTitle(`${title} · Firefighter Fitness Tracker`);
  const pose = getThumbnailPose(getExercise('squat'));
  const [x, y, width] = computeViewBox([pose]);

  return (
    <main className={classes.layout}>
      <HeroCard className={classes.hero} bdrs="xl">
        <div className={classes.heroText}>
          <Logo />
          <p className={classes.tagline}>
            Every rep <em>verified.</em>
          </p>
          <Text size="lg" c="var(--color-text-secondary)" maw={380} visibleFrom="md">
            Screen, prescribe and follow your whole department, ten minutes at a time.
          </Text>
        </div>
        <div className={classes.figure} style={{ aspectRatio: width / -y }}>
          <Figure pose={pose} viewBox={[x, y, width, -y]} />
        </div>
        <Stripe />
      </HeroCard>
      <Stack className={classes.form} gap="lg">
        <div>
          <Text variant="overline">For clinicians and chiefs</Text>
          <Title order={1}>{title}</Title>
          <Text c="dimmed" mt="xs">
            {description}
          </Text>
        </div>
        {children}
      </Stack>
    </main>
  );
}
