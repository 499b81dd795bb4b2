import { createServiceContext } from "../../../core/serviceContext";
import type { TrainingService } from "../services/trainingService";

export const [TrainingContext, useTraining] =
  createServiceContext<TrainingService>("training service");
