/** All lengths are in PDF points (1/72 inch). */
export interface PrintJob {
  /** A complete document with a `</head>` tag and no `@page` rule. */
  html: string;
  pageSize: { width: number; height: number };
  margins: { top: number; right: number; bottom: number; left: number };
}

export interface Printer {
  /** Renders `job` to a new PDF in the cache directory and returns its URI. One job at a time. */
  printToFile(job: PrintJob): Promise<string>;
}
