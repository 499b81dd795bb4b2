import { createServiceContext } from "../../../core/serviceContext";
import type { SessionService } from "../services/sessionService";

export const [SessionContext, useSession] =
  createServiceContext<SessionService>("session service");
