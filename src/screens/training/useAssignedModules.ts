import { useListAssignedModulesQuery, type AssignedModule } from '../../api/generated/endpoints';
import type { QueryResult } from '../../components/QueryView';
import { applyViews } from '../../domain/training';
import { useAppSelector } from '../../store/hooks';
import { createItemsSelector } from '../../store/recordSelectors';

const selectViews = createItemsSelector('trainingView');

/** The driver's modules, including progress that was made with no signal. */
export function useAssignedModules(): QueryResult<AssignedModule[]> {
  const query = useListAssignedModulesQuery();
  const views = useAppSelector(selectViews);
  return { ...query, currentData: query.currentData?.map(module => applyViews(module, views)) };
}
