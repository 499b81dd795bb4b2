import { createServiceContext } from "../../../core/serviceContext";
import type { ReminderService } from "../services/reminderService";

export const [RemindersContext, useReminders] =
  createServiceContext<ReminderService>("reminder service");
