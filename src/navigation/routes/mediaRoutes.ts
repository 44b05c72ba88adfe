import { DocumentsScreen } from '../../screens/documents/DocumentsScreen';
import { DocumentFormScreen } from '../../screens/manager/documents/DocumentFormScreen';
import {
  TrainingModuleDetailScreen,
  type TrainingModuleDetailParams,
} from '../../screens/manager/training/TrainingModuleDetailScreen';
import {
  TrainingModuleFormScreen,
  type TrainingModuleFormParams,
} from '../../screens/manager/training/TrainingModuleFormScreen';
import {
  TrainingModuleScreen,
  type TrainingModuleParams,
} from '../../screens/training/TrainingModuleScreen';
import { TrainingScreen } from '../../screens/training/TrainingScreen';

export type MediaParams = {
  Documents: undefined;
  DocumentForm: undefined;
  Training: undefined;
  TrainingModule: TrainingModuleParams;
  TrainingModuleDetail: TrainingModuleDetailParams;
  TrainingModuleForm: TrainingModuleFormParams;
};

export const mediaRoutes = {
  driver: {
    Documents: DocumentsScreen,
    Training: TrainingScreen,
    TrainingModule: TrainingModuleScreen,
  },
  manager: {
    DocumentForm: DocumentFormScreen,
    TrainingModuleDetail: TrainingModuleDetailScreen,
    TrainingModuleForm: TrainingModuleFormScreen,
  },
};
