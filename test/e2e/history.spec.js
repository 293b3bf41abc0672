import { buildArchiveRecords, buildHistory, buildSession } from '../support/history.js';
import { buildSunscreen, PLUS_ENTITLEMENT } from '../support/records.js';
import { expect, test } from './fixtures.js';

// Together 180 protected and 30 unprotected minutes on the morning of START_TIME.
const LATE_SESSION = buildSession({ hoursAgo: 5, delaysMin: [30] });
const PROTECTED_SESSION = buildSession({ hoursAgo: 2, delaysMin: [-60] });

function launchWithSessions(app, path, sessions) {
  return app.launchOnboarded({ path, entitlement: PLUS_ENTITLEMENT, records: buildArchiveRecords(sessions) });
}

async function expectScore(app, name) {
  await app.openTab('Insights');
  await expect(app.getHeading('This week’s score')).toBeVisible();
  await expect(app.page.getByTestId('weekly-score')).toHaveAccessibleName(name);
}

/** Drags a finger from the right part of `locator` by `deltaX` and `deltaY`. */
async function swipeElement(locator, deltaX, deltaY = 0) {
  const page = locator.page();
  const { x, y, width, height } = await locator.boundingBox();
  const client = await page.context().newCDPSession(page);
  for (let step = 0; step <= 10; step++) {
    await client.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [{ x: x + width * 0.8 + (deltaX * step) / 10, y: y + height / 2 + (deltaY * step) / 10 }],
    });
  }
  await client.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test.use({ hasTouch: true });

test('acceptance 12: a session deleted by a swipe disappears and the weekly score recomputes', async ({
  app,
  page,
}) => {
  await launchWithSessions(app, '/', [LATE_SESSION, PROTECTED_SESSION]);
  await expectScore(app, 'Score 86 of 100');
  await app.openTab('History');
  const lateRow = app.getButton('6:00–8:30, highest UV 4, 1 application, 30 min unprotected');
  await swipeElement(lateRow, -200);
  await expect(lateRow).toHaveCount(0);
  await app.tapButton('Undo');
  await swipeElement(lateRow, -200);
  await expect(app.getText('1 session on this device')).toBeVisible();
  await expectScore(app, 'Score 100 of 100');
  await page.reload();
  await expectScore(app, 'Score 100 of 100');
});

test('a short swipe, a short mouse drag and a scroll neither delete nor open a row', async ({
  app,
  page,
}) => {
  await launchWithSessions(app, '/history', buildHistory({ sessionCount: 20 }));
  const row = page.getByTestId('session-row').nth(3);
  await swipeElement(row, -60);
  const { y } = await row.boundingBox();
  await page.mouse.move(250, y + 30);
  await page.mouse.down();
  await page.mouse.move(190, y + 30, { steps: 5 });
  await page.mouse.up();
  await swipeElement(row, -130, -300);
  await expect(app.getHeading('History')).not.toBeInViewport();
  await page.reload();
  await expect(app.getText('20 sessions on this device')).toBeVisible();
});

test('the open session is scored and listed, and can be deleted only once it has ended', async ({
  app,
  clock,
}) => {
  await launchWithSessions(app, '/', []);
  await app.startTimer('Pool');
  await clock.advanceMinutes(20);
  await expectScore(app, 'Score 100 of 100');
  await expect(app.getText('Protected for all 20 min outside.').first()).toBeVisible();
  await app.openTab('History');
  await expect(app.getButton(/^11:00–now, In progress/)).toBeVisible();
  await expect(app.getButton(/^Delete/)).toHaveCount(0);

  await clock.advanceMinutes(120);
  await expect(app.getButton(/^11:00–13:20, No reply/)).toBeVisible();
  await app.tapButton('Delete session 11:00–13:20');
  await expect(app.getHeading('No sessions yet')).toBeVisible();
  await expectScore(app, 'No score');
  await expect(app.page.getByTestId('weekly-score')).toContainText('—');
});

test('a session opens to its timeline and sources, at the UTC offset stored with it', async ({
  app,
  page,
}) => {
  await launchWithSessions(app, '/history', [
    buildSession({ daysAgo: 3, hoursAgo: 11, utcOffsetMinutes: 600, delaysMin: [15, -20, -90] }),
  ]);
  await expect(app.getHeading('Friday 12 June')).toBeVisible();
  await app.tapButton(/^9:00–13:25/);
  await expect(app.getGroup('Timeline').getByRole('listitem')).toHaveText([
    'Protected9:00–11:002 h',
    'Unprotected11:00–11:1515 min',
    'Protected11:15–13:252 h 10 min',
  ]);
  await expect(page.getByRole('list', { name: 'Applications' }).getByRole('listitem')).toHaveText([
    /9:00.*in the app/,
    /11:15.*from a notification/,
    /12:55.*from the watch/,
  ]);
  await expect(app.getText('Times are in the time zone you were in')).toBeVisible();
  const sessionUrl = page.url();
  await app.tapButton('Delete session');
  await expect(app.getHeading('No sessions yet')).toBeVisible();
  await page.goto(sessionUrl);
  await expect(app.getHeading('Session not found')).toBeVisible();
});

test('History renders only a window of 2,000 sessions', async ({ app, page }) => {
  await launchWithSessions(app, '/history', buildHistory({ sessionCount: 2000, applicationCount: 4 }));
  await expect(app.getText('2000 sessions on this device')).toBeVisible();
  await expect
    .poll(
      () =>
        page.getByTestId('session-list').evaluate((list) => {
          list.scrollTop = list.scrollHeight;
          return list.scrollTop;
        }),
      { intervals: [100], timeout: 60_000 },
    )
    .toBeGreaterThan(15_000);
  expect(await page.getByTestId('session-row').count()).toBeLessThan(100);
});

test('Insights compares weeks, reaches earlier ones, and reads out its charts by touch and keyboard', async ({
  app,
  page,
}) => {
  await launchWithSessions(app, '/insights', [
    LATE_SESSION,
    PROTECTED_SESSION,
    buildSession({ daysAgo: 1, delaysMin: [40] }),
    buildSession({ daysAgo: 7, uv: 2 }),
    buildSession({ daysAgo: 60 }),
  ]);
  await expect(app.getText('Up 11 on last week')).toBeVisible();
  await expect(app.getGroup('Reapplied on time')).toContainText('0 of 1');
  await expect(app.getButton('Next week')).toBeDisabled();

  await app.tapButton('Previous week');
  const weekChart = page.getByRole('slider', { name: 'Time outside by day' });
  await expect(weekChart).toHaveAttribute('aria-valuetext', /^Sunday 14 Jun: score 75/);
  await weekChart.tap({ position: { x: 50, y: 60 } });
  await expect(app.getText('Not scored: UV was low or unknown.')).toBeVisible();
  await app.tapButton('Previous week');
  await expect(app.getHeading('1–7 Jun 2026').first()).toBeVisible();
  await expect(page.getByTestId('protected-bar')).toHaveCount(0);
  await app.tapButton('Go to this week');
  await expect(page.getByTestId('unprotected-bar')).toHaveCount(1);

  const trendChart = page.getByRole('slider', { name: 'Score by month' });
  await trendChart.press('ArrowLeft');
  await expect(trendChart).toHaveAttribute('aria-valuetext', 'May 2026. No sessions.');
  await expect(page.getByTestId('trend-point')).toHaveCount(2);
  await expect(page.getByTestId('trend-line')).not.toHaveAttribute('d', /[LC]/);
});

test('the report prints on one A4 or Letter page and keeps a sunscreen’s name as text', async ({
  app,
  page,
  context,
}) => {
  const name = '<b>Kids</b> & "co" </text><img src=x>';
  await context.addInitScript(() => {
    window.print = () => (window.top.printedHtml = window.frameElement.srcdoc);
  });
  await launchWithSessions(app, '/insights', [
    buildSession({ hoursAgo: 3, sunscreen: buildSunscreen({ name }) }),
    ...buildHistory(),
  ]);
  await app.tapButton('Export PDF report');
  const html = await (await page.waitForFunction(() => window.printedHtml)).jsonValue();

  const reportPage = await context.newPage();
  await reportPage.setContent(html);
  await expect(reportPage.getByText(name)).toBeVisible();
  await expect(reportPage.getByText('15–21 Jun 2026')).toBeVisible();
  await expect(reportPage.locator('b, img')).toHaveCount(0);
  for (const format of ['A4', 'Letter']) {
    const pdf = await reportPage.pdf({ format, path: test.info().outputPath(`report-${format}.pdf`) });
    expect(pdf.toString('latin1').match(/\/Type \/Page\b/g)).toHaveLength(1);
  }
});
