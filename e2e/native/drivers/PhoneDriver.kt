package remotemac.driver

import remotemac.appstorage.FileStore
import remotemac.hostsocket.NoDelaySocketFactory
import remotemac.hostsocket.WebSocketConnection
import remotemac.hostsocket.resolveHostName
import remotemac.videodecoder.listVendorLowLatencyKeys
import remotemac.videodecoder.readParameterSets
import java.io.File
import java.io.IOException
import java.util.Base64
import kotlin.system.exitProcess

private const val MAX_MESSAGE_BYTES = 1024

private var connection: WebSocketConnection? = null

/** Runs the phone's SDK-free Kotlin files: one tab-separated command per input line. */
fun main() {
    for (line in System.`in`.bufferedReader().lineSequence()) {
        try {
            runCommand(line.split('\t'))
        } catch (_: IOException) {
            printLine("error")
        }
    }
    // OkHttp's idle threads would keep the process alive.
    exitProcess(0)
}

private fun runCommand(words: List<String>) {
    when (words[0]) {
        "parse" -> printLine(formatParameterSets(Base64.getDecoder().decode(words[1])))
        "vendorKeys" -> printLine(listVendorLowLatencyKeys(words[1]).joinToString(" "))
        "resolve" -> printLine(resolveHostName(words[1]).joinToString(" "))
        "noDelay" -> printLine(NoDelaySocketFactory.createSocket().use { it.tcpNoDelay }.toString())
        "read" -> printLine(FileStore(File(words[1])).readItem(words[2]) ?: "null")
        "write" -> FileStore(File(words[1])).writeItem(words[2], words[3]).also { printLine("done") }
        "remove" -> FileStore(File(words[1])).removeItem(words[2]).also { printLine("done") }
        "connect" -> connection = WebSocketConnection(MAX_MESSAGE_BYTES, PrintingListener).apply { connect(words[1]) }
        "send" -> connection?.sendMessage(words[1].hexToByteArray())
        "close" -> connection?.close()
        else -> error("Unknown command ${words[0]}")
    }
}

private fun formatParameterSets(accessUnit: ByteArray): String =
    readParameterSets(accessUnit)?.let { "${it.sps.toHexString()} ${it.pps.toHexString()}" } ?: "null"

@Synchronized
private fun printLine(text: String) {
    System.out.write("$text\n".toByteArray())
    System.out.flush()
}

private object PrintingListener : WebSocketConnection.Listener {
    override fun onOpen() = printLine("open")

    override fun onMessage(bytes: ByteArray) = printLine("message ${bytes.toHexString()}")

    override fun onClose(reason: String) = printLine("close $reason")
}
