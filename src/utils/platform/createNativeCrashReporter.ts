import Bugsnag, { type Event } from '@bugsnag/react-native';
import type { CrashReporter } from './services';

/** The metadata that Bugsnag's native layer collects, such as memory use and battery level. */
const ALLOWED_METADATA_SECTIONS = ['app', 'device'];

/** Bugsnag's types omit `toJSON`, which is the only way to list an event's metadata sections. */
type SerializableEvent = Event & { toJSON(): { metaData: Record<string, unknown> } };

const DISABLED_REPORTER: CrashReporter = { reportError: () => undefined };

/** Leaves error classes and stack frames. Any message or metadata can quote a job or a token. */
function redactEvent(event: Event): void {
  for (const error of event.errors) {
    const { errorMessage } = error;
    // The stack parser reads a message line such as "at the gate 7:30" as a frame.
    error.stacktrace = error.stacktrace.filter(({ file }) => !errorMessage.includes(file));
    error.errorMessage = '[REDACTED]';
  }
  Object.keys((event as SerializableEvent).toJSON().metaData)
    .filter((section) => !ALLOWED_METADATA_SECTIONS.includes(section))
    .forEach((section) => event.clearMetadata(section));
  event.breadcrumbs = [];
}

/**
 * MainApplication.kt and AppDelegate.swift start the native client when `apiKey` is set. They also
 * disable breadcrumbs, because Bugsnag copies one to the native client before `onBreadcrumb` runs.
 */
export function createNativeCrashReporter(apiKey: string): CrashReporter {
  if (apiKey === '') return DISABLED_REPORTER;
  try {
    Bugsnag.start({ onError: redactEvent });
  } catch {
    // Bugsnag throws if the native client is not started, which must not stop the app.
    return DISABLED_REPORTER;
  }
  return {
    reportError: (error) =>
      Bugsnag.notify(error instanceof Error ? error : new Error('A non-Error value was thrown.')),
  };
}
