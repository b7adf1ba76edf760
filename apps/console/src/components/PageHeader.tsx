import { Anchor, Group, Text, Title } from '@mantine/core';
import { useDocumentTitle } from '@mantine/hooks';
import { Fragment, type ReactNode } from 'react';
import { Link } from 'react-router';

export interface Breadcrumb {
  label: string;
  path: string;
}

interface PageHeaderProps {
  title: string;
  /** Replaces `title` in the browser's tab and history, which must not hold a member's name. */
  documentTitle?: string;
  overline: string | Breadcrumb[];
  badge?: ReactNode;
  subtitle?: string;
  children?: ReactNode;
}

function Breadcrumbs({ breadcrumbs }: { breadcrumbs: Breadcrumb[] }): ReactNode {
  return breadcrumbs.map(({ label, path }, index) => (
    <Fragment key={path}>
      {index > 0 && ' / '}
      <Anchor component={Link} to={path} inherit c="inherit">
        {label}
      </Anchor>
    </Fragment>
  ));
}

export function PageHeader({
  title,
  documentTitle = title,
  overline,
  badge,
  subtitle,
  children,
}: PageHeaderProps): ReactNode {
  useDocumentTitle(`${documentTitle} · Firefighter Fitness Tracker`);
  return (
    <Group justify="space-between" mb="lg">
      <div>
        <Text variant="overline">
          {typeof overline === 'string' ? overline : <Breadcrumbs breadcrumbs={overline} />}
        </Text>
        <Group gap="sm">
          <Title order={1}>{title}</Title>
          {badge}
        </Group>
        {subtitle && (
          <Text fz={15} c="dimmed" mt={2}>
            {subtitle}
          </Text>
        )}
      </div>
      <Group gap="sm" data-screen-only>
        {children}
      </Group>
    </Group>
  );
}
