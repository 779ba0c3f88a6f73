import { escape } from 'es-toolkit';

/** A heading, a paragraph and one button: the content of every staff email and link page. */
export interface ActionPage {
  title: string;
  message: string;
  actionLabel: string;
  actionUrl: string;
  footnote: string;
}

/** Styles are inline because mail clients drop style sheets. */
export function renderActionPage(page: ActionPage): string {
  return `<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>${escape(page.title)}</title>
  </head>
  <body style="margin:0;padding:32px 16px;background:#F6F4FC;color:#16132B;font:16px/22px Inter,system-ui,sans-serif">
    <div style="max-width:420px;margin:auto;overflow:hidden;border-radius:20px;background:#FFFFFF">
      <div style="padding:28px 24px;background:#6D35E0 linear-gradient(135deg,#4C1FB8,#8A43E8);color:#FFFFFF;font-size:24px;font-weight:700">Lanebell</div>
      <div style="padding:24px">
        <h1 style="margin:0 0 8px;font-size:20px;line-height:26px">${escape(page.title)}</h1>
        <p style="margin:0 0 24px">${escape(page.message)}</p>
        <a href="${escape(page.actionUrl)}" style="display:block;padding:15px;border-radius:14px;background:#6D35E0;color:#FFFFFF;font-weight:600;text-align:center;text-decoration:none">${escape(page.actionLabel)}</a>
        <p style="margin:24px 0 0;color:#615D78;font-size:14px;line-height:20px">${escape(page.footnote)}</p>
      </div>
    </div>
  </body>
</html>`;
}

export function renderActionEmail(page: ActionPage): { subject: string; text: string; html: string } {
  return {
    subject: page.title,
    text: `${page.message}\n\n${page.actionLabel}: ${page.actionUrl}\n\n${page.footnote}`,
    html: renderActionPage(page),
  };
}
