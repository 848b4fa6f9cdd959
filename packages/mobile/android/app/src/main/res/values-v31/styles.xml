<resources>
    <!-- From Android 12, the system draws the app's icon on the page colour. -->
    <style name="LaunchTheme" parent="VanwardTheme" />
</resources>
