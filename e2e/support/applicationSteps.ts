import { readFileSync } from 'node:fs';
import path from 'node:path';

import { expect, type Page } from '@playwright/test';

import type { Account } from './accounts';
import { openConsoleSection } from './console';
import { SERVER_DIRECTORY } from './environment';
import { pressButton, takePhoto } from './pageSteps';

const QUESTION_COUNT = 10;
const PHOTO_LABELS = ['Front of NRC', 'Back of NRC', 'Selfie'];

/** The date of birth on the preview's sample NRC. */
const ADULT_DOB = '1998-04-12';
export const AGE_17_DOB = `${new Date().getFullYear() - 17}-01-01`;

// The API never returns the answers.
const questionBank: { text: string; correct_option: string }[] = JSON.parse(
  readFileSync(path.join(SERVER_DIRECTORY, 'tumako/verification/questions.json'), 'utf8'),
);

export async function enterIdentityDetails(page: Page, dob = ADULT_DOB): Promise<void> {
  await page.getByLabel('NRC number').fill('123456781');
  await page.getByRole('button', { name: 'Date of birth' }).click();
  await page.getByLabel('Selected date').fill(dob);
  await pressButton(page, 'Done');
}

export async function takeIdentityPhotos(page: Page): Promise<void> {
  for (const label of PHOTO_LABELS) {
    await takePhoto(page, label);
  }
  await expect(page.getByText('Uploaded', { exact: true })).toHaveCount(PHOTO_LABELS.length);
}

export async function selectCorrectOption(page: Page): Promise<void> {
  const questionText = await page.getByRole('radiogroup').getAttribute('aria-label');
  const name = questionBank.find(({ text }) => text === questionText)?.correct_option;
  await page.getByRole('radio', { name, exact: true }).click();
}

/** Answers every question of an assessment that has just been started. */
export async function passAssessment(page: Page): Promise<void> {
  for (let questionNumber = 1; questionNumber <= QUESTION_COUNT; questionNumber++) {
    await expect(page.getByText(`Question ${questionNumber} of`)).toBeVisible();
    await selectCorrectOption(page);
    await pressButton(page, questionNumber < QUESTION_COUNT ? 'Next' : 'Finish assessment');
  }
  await expect(page.getByText('You passed')).toBeVisible();
}

/** Completes the application of `role`, starting from that role's home tab. */
export async function submitApplication(page: Page, role: 'shopper' | 'courier'): Promise<void> {
  await pressButton(page, 'Apply now');
  await pressButton(page, 'Start application');
  await enterIdentityDetails(page);
  await pressButton(page, 'Continue');
  await takeIdentityPhotos(page);
  await pressButton(page, 'Continue');
  if (role === 'shopper') {
    await pressButton(page, 'Start assessment');
    await passAssessment(page);
    await pressButton(page, 'Continue');
    await page.getByRole('checkbox').click();
  }
  await pressButton(page, 'Send application');
  await expect(page.getByRole('heading', { name: 'We’re checking your details' })).toBeVisible();
}

export async function openApplicationInConsole(
  consolePage: Page,
  { user }: Account,
): Promise<void> {
  await openConsoleSection(consolePage, 'Applications', user.phone);
  await consolePage.getByRole('link', { name: String(user.name) }).click();
  await expect(consolePage.getByRole('heading', { name: 'Decision' })).toBeVisible();
}

export async function approveApplication(consolePage: Page, applicant: Account): Promise<void> {
  await openApplicationInConsole(consolePage, applicant);
  await pressButton(consolePage, 'Approve');
  await expect(consolePage.getByText('Application approved.')).toBeVisible();
}

export async function rejectApplication(
  consolePage: Page,
  applicant: Account,
  note: string,
): Promise<void> {
  await openApplicationInConsole(consolePage, applicant);
  await consolePage.getByText('Reject with a note').click();
  await consolePage.getByLabel('Note to the applicant').fill(note);
  await pressButton(consolePage, 'Reject application');
  await expect(consolePage.getByText('Application rejected.')).toBeVisible();
}
