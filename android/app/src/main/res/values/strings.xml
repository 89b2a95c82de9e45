<resources>
    <string name="app_name" translatable="false">Alecrim</string>
    <string name="health_rationale_title">What Alecrim reads</string>
    <string name="health_rationale_message">Alecrim reads only your daily active energy for the last 14 days and sends it to your nutritionist, who compares it with your plan. It is not sold or shared with anyone else. You can stop sharing at any time in the app.</string>
</resources>
