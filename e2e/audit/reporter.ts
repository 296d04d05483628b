import type { Reporter, TestCase, TestResult } from "@playwright/test/reporter";

export const DEFECT_ANNOTATION_TYPE = "layout-defect";

/**
 * Prints the audit's defects and fails the run on any. They are annotations rather than
 * failures, because Playwright restarts a worker, and so its server, after each failure.
 */
export default class DefectReporter implements Reporter {
  private defectCount = 0;

  onTestEnd(_test: TestCase, { annotations }: TestResult) {
    for (const { type, description } of annotations) {
      if (type === DEFECT_ANNOTATION_TYPE) {
        this.defectCount += 1;
        process.stdout.write(`${description}\n`);
      }
    }
  }

  async onEnd() {
    if (this.defectCount > 0) {
      process.stdout.write(`\n  ${this.defectCount} layout defects, listed above\n`);
      return { status: "failed" as const };
    }
  }
}
