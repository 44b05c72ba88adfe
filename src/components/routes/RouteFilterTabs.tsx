import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PillTabs } from '../PillTabs';

const FILTERS = ['open', 'done'] as const;

export type RouteFilter = (typeof FILTERS)[number];

type Props = { filter: RouteFilter; onSelect(filter: RouteFilter): void };

export function RouteFilterTabs({ filter, onSelect }: Props): ReactNode {
  const { t } = useTranslation();
  const tabs = FILTERS.map(value => ({ value, label: t(`routes.filters.${value}`) }));
  return <PillTabs<RouteFilter> tabs={tabs} selectedValue={filter} onSelect={onSelect} />;
}
