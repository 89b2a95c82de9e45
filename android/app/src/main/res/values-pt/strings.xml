<resources>
    <string name="health_rationale_title">O que o Alecrim lê</string>
    <string name="health_rationale_message">O Alecrim lê apenas sua energia ativa diária dos últimos 14 dias e a envia ao seu nutricionista, que a compara com o seu plano. Ela não é vendida nem compartilhada com mais ninguém. Você pode parar de compartilhar a qualquer momento no aplicativo.</string>
</resources>
