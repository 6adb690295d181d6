// TODO: build this screen.
export function ScheduleScreen() {
  return null;
}
