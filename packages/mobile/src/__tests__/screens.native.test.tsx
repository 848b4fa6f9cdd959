// Every screen opens from its link on a phone, without an error.
import { screen } from '@testing-library/react-native';
import { renderApp } from '../../jest/renderApp';
import { admin, driver, task } from '../../jest/sampleDay';

it.each([
  ['SignInScreen', '/sign-in', undefined],
  ['SwitchAccountScreen', '/sign-in?link=sample', driver],
  ['WelcomeScreen', '/welcome', null],
  ['TrackingScreen', '/track/sample', undefined],
  ['OptOutScreen', '/opt-out/sample', undefined],
  ['DispatchScreen', '/dispatch', admin],
  ['TaskEditorScreen', '/tasks/new', admin],
  ['TaskDetailScreen', `/tasks/${task.id}`, admin],
  ['PlanDayScreen', '/plan', admin],
  ['TellClientsScreen', '/tell', admin],
  ['ImportScreen', '/import', admin],
  ['CalendarScreen', '/calendar', admin],
  ['ClientsScreen', '/clients', admin],
  ['ClientDetailScreen', `/clients/${task.id}`, admin],
  ['ClosedDaysScreen', '/clients/closed-days', admin],
  ['ImportClientsScreen', '/clients/import', admin],
  ['AnalyticsScreen', '/analytics', admin],
  ['FigureTasksScreen', '/analytics/tasks?only=failed', admin],
  ['TeamScreen', '/team', admin],
  ['SettingsScreen', '/settings', admin],
  ['MessageSettingsScreen', '/settings/messages', admin],
  ['TodayScreen', '/today', driver],
  ['DriverTaskScreen', `/stops/${task.id}`, driver],
  ['SignatureScreen', `/stops/${task.id}/sign`, driver],
  ['LoadVanScreen', `/load/${task.date}`, driver],
  ['SettingsScreen', '/settings', driver],
])('%s opens at %s', async (name, path, member) => {
  const logError = jest.spyOn(console, 'error');
  await renderApp(path, { member });

  expect(logError).not.toHaveBeenCalled();
  const opened = screen.UNSAFE_root.find(({ type }) => type.name === name);
  expect(opened.findAll(({ type }) => type === 'Text')).not.toHaveLength(0);
});
