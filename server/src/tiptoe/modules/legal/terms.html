<h2>Safety</h2>
<p>Tiptoe is not a medical device, does not measure sleep and does not replace supervision. Sound, the monitor and alerts depend on your devices, their power and your network, and can fail. Cry detection can miss a cry.</p>
<h2>Tiptoe Plus</h2>
<p>You pay through the App Store or Google Play, under that store’s terms. Monthly renews at the price shown until you cancel it in the store. Lifetime is paid once. Buying Lifetime or deleting your account does not cancel Monthly.</p>
<p>When Plus ends, your Nurseries stay, with the free limits.</p>
<h2>Credits</h2>
<p>A generated lullaby uses one credit, which comes back if the lullaby fails. Monthly includes 5 credits a month, and Lifetime 20. Credits do not expire, and are deleted with your account.</p>
<h2>Refunds</h2>
<p>Ask the store you bought from. A refund ends what the purchase unlocked and takes back its unused credits.</p>
<h2>The monitor</h2>
<p>Use the camera and microphone only where you have the right to. Everyone you invite to a Nursery can watch and listen once they are turned on.</p>
