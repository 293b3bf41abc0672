const FONT_FAMILY = "Figtree, -apple-system, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif";

/** Returns `{ subject, text, html }`. The HTML uses tables and inline styles, and loads no remote content. */
export function renderSignInMail({ code, validityMinutes }) {
  const instruction = `Enter this code in Noonring to sign in. It works once and expires in ${validityMinutes} minutes.`;
  const footer = 'If you did not ask for this code, you can ignore this email. Never share it with anyone.';
  return {
    subject: `${code} is your Noonring sign-in code`,
    text: `Your sign-in code is ${code}\n\n${instruction}\n\n${footer}\n\nNoonring\nKnow when to reapply\n`,
    html: `<!doctype html>
<html lang="en-GB">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Your Noonring sign-in code</title>
</head>
<body style="margin:0;padding:24px 12px;background:#f1f8e9">
<table role="presentation" align="center" width="100%" cellpadding="0" cellspacing="0" style="max-width:480px;font-family:${FONT_FAMILY}">
<tr><td style="padding:24px 28px;border-radius:16px 16px 0 0;background:#14243b;background-image:linear-gradient(135deg,#14243b,#0d5247)">
<div style="font-size:24px;font-weight:800;color:#ffffff">Noonring</div>
<div style="font-size:14px;color:#c9e9dc">Know when to reapply</div>
</td></tr>
<tr><td style="padding:28px;border-radius:0 0 16px 16px;background:#ffffff;color:#14243b">
<h1 style="margin:0 0 8px;font-size:20px">Your sign-in code</h1>
<p style="margin:0;font-size:16px;line-height:24px">${instruction}</p>
<p style="margin:24px 0;padding:16px 0;border-radius:16px;background:#f1f8e9;color:#1b5e20;font-size:36px;font-weight:800;letter-spacing:8px;text-align:center">${code}</p>
<p style="margin:0;font-size:14px;line-height:20px;color:#4b6355">${footer}</p>
</td></tr>
</table>
</body>
</html>`,
  };
}
