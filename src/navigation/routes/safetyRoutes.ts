import { KudosFormScreen, type KudosFormParams } from '../../screens/manager/kudos/KudosFormScreen';
import {
  CoachingFormScreen,
  type CoachingFormParams,
} from '../../screens/manager/safety/CoachingFormScreen';
import {
  DriverSafetyScreen,
  type DriverSafetyParams,
} from '../../screens/manager/safety/DriverSafetyScreen';
import {
  SafetyEventFormScreen,
  type SafetyEventFormParams,
} from '../../screens/manager/safety/SafetyEventFormScreen';
import {
  SafetyEventReviewScreen,
  type SafetyEventReviewParams,
} from '../../screens/manager/safety/SafetyEventReviewScreen';
import { RecapScreen } from '../../screens/recap/RecapScreen';
import { RewardsScreen } from '../../screens/rewards/RewardsScreen';
import { CoachingScreen, type CoachingParams } from '../../screens/safety/CoachingScreen';
import { SafetyScreen } from '../../screens/safety/SafetyScreen';

export type SafetyParams = {
  Safety: undefined;
  Coaching: CoachingParams;
  Rewards: undefined;
  Recap: undefined;
  DriverSafety: DriverSafetyParams;
  SafetyEventForm: SafetyEventFormParams;
  SafetyEventReview: SafetyEventReviewParams;
  CoachingForm: CoachingFormParams;
  KudosForm: KudosFormParams;
};

export const safetyRoutes = {
  driver: {
    Safety: SafetyScreen,
    Coaching: CoachingScreen,
    Rewards: RewardsScreen,
    Recap: RecapScreen,
  },
  manager: {
    DriverSafety: DriverSafetyScreen,
    SafetyEventForm: SafetyEventFormScreen,
    SafetyEventReview: SafetyEventReviewScreen,
    CoachingForm: CoachingFormScreen,
    KudosForm: KudosFormScreen,
  },
};
