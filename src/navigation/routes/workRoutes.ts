import { InspectionDetailScreen } from '../../screens/inspections/InspectionDetailScreen';
import { InspectionsScreen } from '../../screens/inspections/InspectionsScreen';
import { InspectScreen, type InspectParams } from '../../screens/inspections/InspectScreen';
import { DriverInspectionsScreen } from '../../screens/manager/drivers/DriverInspectionsScreen';
import { DriverTasksScreen } from '../../screens/manager/drivers/DriverTasksScreen';
import { AssignTaskScreen } from '../../screens/manager/tasks/AssignTaskScreen';
import {
  FormEditorScreen,
  type FormEditorParams,
} from '../../screens/manager/tasks/FormEditorScreen';
import { FormsScreen } from '../../screens/manager/tasks/FormsScreen';
import { TaskReviewScreen } from '../../screens/manager/tasks/TaskReviewScreen';
import { VehicleDetailScreen } from '../../screens/manager/vehicles/VehicleDetailScreen';
import { TasksScreen } from '../../screens/tasks/TasksScreen';
import { WorkflowScreen } from '../../screens/tasks/WorkflowScreen';

export type WorkParams = {
  Inspections: undefined;
  Inspect: InspectParams;
  InspectionDetail: { dvirId: string };
  Tasks: undefined;
  Workflow: { taskId: string };
  VehicleDetail: { vehicleId: string };
  DriverInspections: { driverId: string };
  DriverTasks: { driverId: string };
  TaskReview: { taskId: string };
  AssignTask: undefined;
  Forms: undefined;
  FormEditor: FormEditorParams;
};

export const workRoutes = {
  driver: {
    Inspections: InspectionsScreen,
    Inspect: InspectScreen,
    InspectionDetail: InspectionDetailScreen,
    Tasks: TasksScreen,
    Workflow: WorkflowScreen,
  },
  manager: {
    InspectionDetail: InspectionDetailScreen,
    VehicleDetail: VehicleDetailScreen,
    DriverInspections: DriverInspectionsScreen,
    DriverTasks: DriverTasksScreen,
    TaskReview: TaskReviewScreen,
    AssignTask: AssignTaskScreen,
    Forms: FormsScreen,
    FormEditor: FormEditorScreen,
  },
};
