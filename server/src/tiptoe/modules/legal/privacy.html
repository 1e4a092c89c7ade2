<h2>What Tiptoe stores</h2>
<p>Your email address and name, your signed-in devices, your Nurseries with their members, settings and routines, each Hub’s status and recent commands, your lullabies, and the store’s ids of your purchases. Tiptoe never sees your payment details. The words you type for a lullaby are deleted after a day.</p>
<h2>Camera and microphone</h2>
<p>Both are off until you turn them on at the Hub. Cry detection runs on the Hub itself. Picture and sound leave it only while a member has the monitor open, are encrypted on the way, and are never recorded.</p>
<h2>Night Insights</h2>
<p>When the owner turns it on, the times of sounds and cry alerts are kept for 30 days. Only the owner sees them, and can delete them at any time.</p>
<h2>Who else sees something</h2>
<p>The owner of a Nursery you join sees your name and email address. Sign-in codes pass through an email provider, and alerts to an iPhone through Apple. Crash reports may go to Sentry, without audio, video or sign-in codes. There are no ads.</p>
<h2>Deleting your data</h2>
<p>Open Account and tap Delete account. The ids of your purchases are kept with no link to you, so that a purchase cannot be redeemed twice.</p>
